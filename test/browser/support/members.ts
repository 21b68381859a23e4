import { getVisibleText } from './browser';

export function readInviteCode(page) {
  return getVisibleText(page, /^[A-Z0-9]{4}-[A-Z0-9]{4}$/).innerText();
}
