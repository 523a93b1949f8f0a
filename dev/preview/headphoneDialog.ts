/** A browser cannot see the output route, so the person is asked. */
export function askAboutHeadphones(): Promise<boolean> {
  const dialog = document.createElement('dialog');
  dialog.className = 'preview';
  dialog.ariaLabel = 'Are your headphones in?';
  dialog.innerHTML = `
    <h2>${dialog.ariaLabel}</h2>
    <p>A browser cannot tell. Through a loudspeaker, the delayed voice would feed back.</p>
    <form method="dialog">
      <button value="no">No, not yet</button>
      <button value="yes">Yes, wired or USB</button>
    </form>`;
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === 'yes');
    };
  });
}
