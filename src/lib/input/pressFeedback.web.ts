export function setOpacity(control: HTMLElement | null, opacity: number): void {
  control?.style.setProperty('opacity', String(opacity))
}
