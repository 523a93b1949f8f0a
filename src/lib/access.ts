export function isContentAvailable(item: { free: boolean }, unlocked: boolean): boolean {
  return item.free || unlocked;
}
