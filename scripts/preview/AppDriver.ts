import type {Locator, Page} from 'playwright-core';
import type {Formatter} from '../../src/i18n/formatter';

const SETTLE_MILLISECONDS = 350;

type Role = 'button' | 'radio' | 'tab' | 'switch';

/** Operates the preview by accessible names, in the language of `formatter`. */
export class AppDriver {
  readonly page: Page;
  readonly formatter: Formatter;
  /** Called for each state of a scene that is worth a look. */
  private readonly onState: (name: string) => Promise<void>;

  constructor(page: Page, formatter: Formatter, onState: (name: string) => Promise<void>) {
    this.page = page;
    this.formatter = formatter;
    this.onState = onState;
  }

  /** The control whose name is exactly `name`, or else the first one whose name contains it. */
  async findControl(name: string, role: Role): Promise<Locator> {
    const controls = this.page.getByRole(role, {name});
    await controls.first().waitFor();
    const exactControls = this.page.getByRole(role, {name, exact: true});
    return ((await exactControls.count()) > 0 ? exactControls : controls).first();
  }

  async pressControl(name: string, role: Role = 'button'): Promise<void> {
    await (await this.findControl(name, role)).click();
  }

  openTab(name: 'Dashboard' | 'Calendar' | 'Reports' | 'Settings'): Promise<void> {
    return this.pressControl(this.formatter.t(`tabs.${name}`), 'tab');
  }

  goBack(): Promise<void> {
    return this.pressControl(this.formatter.t('common.back'));
  }

  closeSheet(): Promise<void> {
    return this.pressControl(this.formatter.t('common.close'));
  }

  /** Answers the open file picker with files from disk. */
  pickFiles(files: Record<string, Uint8Array>): Promise<void> {
    return this.page.locator('input[type=file]').setInputFiles(
      Object.entries(files).map(([name, bytes]) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(bytes),
      })),
    );
  }

  /** Waits until nothing is loading, then reports the state. */
  async reportState(name: string): Promise<void> {
    await this.page.waitForTimeout(SETTLE_MILLISECONDS);
    await this.page.getByRole('progressbar').first().waitFor({state: 'hidden'});
    await this.reportCurrentState(name);
  }

  async reportCurrentState(name: string): Promise<void> {
    await this.page.waitForTimeout(SETTLE_MILLISECONDS);
    await this.page.evaluate(() => document.fonts.ready);
    await this.onState(name);
  }
}
