import { type FakeNotification, FakeNotificationService } from '../fakes/FakeNotificationService';
import type { PreviewOptions } from './previewOptions';

const BUTTON_STYLE =
  'padding: 8px 12px; border: 0; background: none; font: 15px/1.4 system-ui; cursor: pointer';
const STYLES = {
  tray: 'position: fixed; inset: 8px 8px auto; z-index: 10000; display: grid; gap: 8px; max-width: 420px; margin: auto',
  card: 'padding: 8px; border-radius: 22px; background: #2B2D31; box-shadow: 0 6px 24px #0006',
  content: `${BUTTON_STYLE}; width: 100%; color: #FFFFFF; text-align: left; white-space: pre-line`,
  action: `${BUTTON_STYLE}; color: #A5D6A7; font-weight: 600`,
};

function createButton(textContent: string, style: string, onclick: () => unknown): HTMLElement {
  return Object.assign(document.createElement('button'), { textContent, style, onclick });
}

/** Behaves like Android, and draws due notifications over the page while the tab is open. */
export class BrowserNotificationService extends FakeNotificationService {
  private readonly tray = Object.assign(document.createElement('div'), { style: STYLES.tray });

  constructor(private readonly condition: PreviewOptions['notifications']) {
    super('android');
    this.grantsPermission = condition !== 'denied';
    this.access = {
      isPermitted: condition !== 'denied' && condition !== 'unasked',
      hasBlockedChannel: false,
      hasExactAlarms: condition !== 'restricted',
      hasPowerManager: condition === 'restricted',
    };
    document.body.append(this.tray);
    this.displayedStore.subscribe(({ displayed }) =>
      this.tray.replaceChildren(...displayed.map((notification) => this.createCard(notification))),
    );
  }

  override async replacePending(
    ...parameters: Parameters<FakeNotificationService['replacePending']>
  ): Promise<void> {
    if (this.condition === 'failing') throw new Error('Injected fault: failing notifications');
    await super.replacePending(...parameters);
    // End-to-end tests wait for this before they move the clock.
    this.tray.dataset.hasPending = String((await this.listPending()).length > 0);
  }

  override async openAlarmSettings(): Promise<void> {
    alert('A phone opens its “Alarms & reminders” setting here.');
  }

  override async openPowerManagerSettings(): Promise<void> {
    alert('A phone opens its manufacturer’s battery settings here.');
  }

  private createCard(notification: FakeNotification): HTMLElement {
    const { trigger, title, body, actions, labels } = notification;
    const card = Object.assign(document.createElement('div'), {
      role: 'status',
      ariaLabel: 'Notification',
      style: STYLES.card,
    });
    card.append(
      createButton(`${title}\n${body}`, STYLES.content, () => this.respond(notification, 'pressed')),
      ...actions.map((action) =>
        createButton(labels.actions[action], STYLES.action, () => this.respond(notification, action)),
      ),
      createButton('Dismiss', STYLES.action, () => this.dismiss([trigger.id])),
    );
    return card;
  }
}
