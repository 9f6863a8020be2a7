import { expect } from '@playwright/test';

import { buildLabelPattern } from '../../dev/testing/labels';
import { PASSWORD } from './Shop';

/** Drives the app in one browser, as one person with one phone. */
export class Phone {
  /** Taps so far. Typed digits and handheld scans do not count. */
  tapCount = 0;

  constructor(page) {
    this.page = page;
  }

  async signIn({ email, password = PASSWORD }) {
    await this.page.goto('/');
    await this.fillField('E-mail', email);
    await this.fillField('Password', password);
    await this.tapButton('Sign in');
    await expect(this.getButton('Scan')).toBeVisible();
    this.tapCount = 0;
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name: buildLabelPattern(name) }).last();
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getField(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  async tapControl(role, name) {
    this.tapCount++;
    await this.getControl(role, name).click();
  }

  tapButton(name) {
    return this.tapControl('button', name);
  }

  tapChoice(name) {
    return this.tapControl('radio', name);
  }

  fillField(label, text) {
    return this.getField(label).fill(text);
  }

  async typeDigits(digits) {
    for (const digit of digits) await this.getButton(digit).click();
  }

  async swipeLeft(locator) {
    const { x, y } = await locator.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    const sendTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await sendTouch('touchStart', [{ x, y }]);
    for (let offset = 20; offset <= 200; offset += 20)
      await sendTouch('touchMove', [{ x: x - offset, y }]);
    await sendTouch('touchEnd', []);
  }

  /** Types `code` and Enter, as a handheld scanner does. */
  async scanCode(code) {
    await expect(this.getField('Handheld scanner')).toBeFocused();
    await this.page.keyboard.type(`${code}\n`);
  }

  /** Holds `code` in front of the open camera. */
  async showToCamera(code) {
    await this.page.waitForFunction(() => window.devices.camera.codes.hasListeners());
    await this.page.evaluate(text => window.devices.camera.codes.emit(text), code);
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Scans `roll` on Home or in the Slip builder, and adds a cut of `meters`. */
  async addCut(roll, meters) {
    await this.scanCode(roll.barcode);
    await this.typeDigits(meters);
    await this.tapButton(/^Add cut/);
  }

  /** Sells a cut of `meters` for exact cash. */
  async sellCut(roll, meters) {
    await this.addCut(roll, meters);
    await this.tapButton('Settle now');
    await this.tapButton('Confirm payment');
  }
}
