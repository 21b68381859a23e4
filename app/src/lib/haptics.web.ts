// Chromium blocks vibration, and logs an error, until the user has tapped the page. The web app has none.
export function playTapHaptic(): void {}

export function playSuccessHaptic(): void {}
