const MAX_PHONE_WIDTH = 500;

export function isWiderThanPhone(): boolean {
  return window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads this page again in a phone-sized frame, so that sheets and toasts measure a phone. */
export function showPhoneFrame(): void {
  const frame = document.createElement('iframe');
  Object.assign(frame, { src: location.href, title: 'Posybook', className: 'phone-frame' });
  document.getElementById('root')?.append(frame);
}
