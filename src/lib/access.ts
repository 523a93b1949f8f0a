export function isOpen(item: { free: boolean }, unlocked: boolean): boolean {
  return item.free || unlocked;
}
