import type { Locator } from '@playwright/test';

import { createI18n } from '@/i18n/createI18n';
import type { RootStackParamList, TabParamList } from '@/types/navigation';

import { createIdentity, SharingDriver } from './support/accountSteps';
import type { AppDriver } from './support/AppDriver';
import { CompareDriver } from './support/compareSteps';
import { openImport } from './support/files';
import { findEnglishTexts } from './support/findEnglishTexts';
import { openFirmwareUpdate } from './support/firmwareSteps';
import { expect, test } from './support/fixtures';
import { pairLogger } from './support/loggerSteps';
import { BIKE, createTrackDaySeed } from './support/seeds';
import { matchSubstring, openSessionCard } from './support/sessionSteps';

type RouteName = Exclude<keyof RootStackParamList, 'Tabs'> | keyof TabParamList;

interface ScreenVisit {
  /** Navigates to the screen from the one before it. */
  open: () => Promise<unknown>;
  expectedElement: Locator;
  /** How many screens to go back afterwards. */
  backCount?: number;
}

const TRACK_NAME = 'Ashdown';

/** The default name, "Track R6", would count as English. */
const VEHICLE = { ...BIKE, name: 'R6' };

// The phone's locale stays English; only `t` and the drivers are German.
test.use({ language: 'de' });

async function chooseGerman(app: AppDriver) {
  const { t } = createI18n('en');
  await app.page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await app.getButton(matchSubstring(t('settings.language'))).click();
  await app.getDialog().getByRole('radio', { name: 'Deutsch' }).click();
}

test('acceptance check 12: every screen shows German text once German is chosen', async ({
  app,
  secondApp,
  t,
}) => {
  test.slow();
  const sharing = new SharingDriver(app, t);
  const identity = createIdentity('fahrer');
  const pressButton = (name: string) => app.getButton(name).click();
  const pressRow = (text: string) => app.getButton(matchSubstring(text)).first().click();

  // In the order of the tour. A route without an entry fails the type check.
  const visits: Record<RouteName, ScreenVisit> = {
    Settings: {
      open: () => chooseGerman(app),
      expectedElement: app.getText(t('settings.tracksDescription')),
    },
    Branding: {
      open: () => pressRow(t('settings.branding')),
      expectedElement: app.getText(t('branding.explanation')),
      backCount: 1,
    },
    Tracks: {
      open: () => pressRow(t('settings.tracksDescription')),
      expectedElement: app.getText(t('tracks.title')).first(),
    },
    TrackDetail: {
      open: () => pressRow(TRACK_NAME),
      expectedElement: app.getText(t('tracks.detail.length')),
    },
    TrackSetup: {
      open: () => pressRow(t('tracks.setup.title')),
      expectedElement: app.getText(t('tracks.setup.dragHint')),
      backCount: 3,
    },
    SignIn: {
      open: () => pressRow(t('settings.signInDescription')),
      expectedElement: app.getText(t('account.email.heading')),
    },
    Account: {
      async open() {
        await sharing.completeSignIn(identity);
        await sharing.openAccount(identity);
      },
      expectedElement: app.getText(t('account.privacy')),
      backCount: 1,
    },
    Garage: {
      open: () => app.openTab('garage'),
      expectedElement: app.getText(t('garage.personalBests')),
    },
    VehicleForm: {
      open: () => pressButton(t('garage.addVehicle')),
      expectedElement: app.getField(t('garage.field.make')),
      backCount: 1,
    },
    VehicleDetail: {
      open: () => pressRow(VEHICLE.name),
      expectedElement: app.getText(t('garage.detail.specs')),
      backCount: 1,
    },
    Sessions: {
      open: () => app.openTab('sessions'),
      expectedElement: app.getText(t('sessions.list.bestLap')).first(),
    },
    Import: {
      open: () => openImport(app, t),
      expectedElement: app.getText(t('import.introTitle')),
      backCount: 1,
    },
    Inbox: {
      open: () => sharing.openInbox(),
      expectedElement: app.getText(t('inbox.emptyTitle')),
      backCount: 1,
    },
    SessionDetail: {
      open: () => openSessionCard(app, TRACK_NAME),
      expectedElement: app.getText(t('tips.title')),
    },
    Compare: {
      open: () => pressButton(t('sessions.detail.compare')),
      expectedElement: new CompareDriver(app, t).getDeltaChart(),
      backCount: 1,
    },
    Replay: {
      open: () => pressButton(t('sessions.detail.replay')),
      expectedElement: app.page.getByRole('group', { name: t('replay.mapLabel') }),
      backCount: 1,
    },
    ShareCard: {
      open: () => pressButton(t('sessions.detail.shareCard')),
      expectedElement: app.getButton(t('shareCard.share')),
      backCount: 1,
    },
    Send: {
      open: () => pressButton(t('sessions.detail.send')),
      expectedElement: app.getField(t('send.recipientLabel')),
      backCount: 2,
    },
    Device: {
      open: () => pairLogger(app, t),
      expectedElement: app.getText(t('device.status.battery')),
    },
    FirmwareUpdate: {
      open: () => openFirmwareUpdate(app, t),
      expectedElement: app.getButton(t('firmware.install')),
      backCount: 1,
    },
    Live: {
      open: () => app.openTab('live'),
      expectedElement: app.getButton(t('live.start')),
    },
    // Welcome shows only before Settings can be reached, so it needs an installation of its own.
    Welcome: {
      open: () => secondApp.open({ settings: { language: 'de', hasSeenWelcome: false } }),
      expectedElement: secondApp.getText(t('account.welcome.headline')),
    },
  };

  await app.open({ ...createTrackDaySeed(), vehicles: [VEHICLE], logger: { storedSessions: [] } });
  expect(await findEnglishTexts(app.page, 'de')).not.toEqual([]);

  for (const [routeName, { open, expectedElement, backCount = 0 }] of Object.entries(visits)) {
    await test.step(routeName, async () => {
      await open();
      await expect(expectedElement).toBeVisible();
      expect.soft(await findEnglishTexts(expectedElement.page(), 'de'), routeName).toEqual([]);
      for (let index = 0; index < backCount; index++) await app.goBack();
    });
  }
});
