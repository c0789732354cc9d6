export function showPressed(control: HTMLElement | null, pressed: boolean): void {
  control?.style.setProperty('opacity', pressed ? '0.6' : '1')
}
