/** A browser dims a pressed control by its class, with no redraw. */
export function showPressed(): void {}
