import { mkdir, writeFile } from 'node:fs/promises';

import { ASHDOWN_PARK, FOXHOLLOW_KART_TRACK, VALLE_SERENA } from '@dev/simulator/circuits';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { createRealisticScript } from '@dev/simulator/trackDay';

import { CARD_FORMATS } from '@/components/shareCard/cardFormats';
import type { Recording } from '@/types/recording';

import { receiveSharedFile } from '../support/files';
import { expect, test } from '../support/fixtures';
import { BIKE, CAR, createSeedSession, simulateRoad } from '../support/seeds';
import { openSessionCard } from '../support/sessionSteps';
import { chooseLogo } from '../support/brandingSteps';

function simulateLaps(circuit: typeof ASHDOWN_PARK): Recording {
  return simulateRecording(createRealisticScript({ circuit, lapCount: 4, faultScale: 1, seed: 5 }));
}

const STATES = [
  {
    name: 'bike',
    vehicle: BIKE,
    trackName: ASHDOWN_PARK.name,
    createRecording: () => simulateLaps(ASHDOWN_PARK),
    settings: { brandingText: 'Redline Racing' },
    logo: 'round',
  },
  {
    name: 'long-names',
    vehicle: { ...CAR, name: 'Porsche 911 GT3 RS Weissach Manthey 2024' },
    trackName: 'Autodromo Internazionale di Valle Serena',
    createRecording: () => simulateLaps(VALLE_SERENA),
    settings: { brandingText: 'WEEKEND WARRIORS MOTORSPORT #7', unitSystem: 'imperial' },
    logo: 'wide',
  },
  {
    name: 'no-branding',
    vehicle: { ...CAR, type: 'kart', name: 'Rental 9' },
    trackName: undefined,
    createRecording: () => simulateLaps(FOXHOLLOW_KART_TRACK),
    settings: {},
    logo: null,
  },
  {
    name: 'no-laps',
    vehicle: BIKE,
    trackName: undefined,
    createRecording: simulateRoad,
    settings: { brandingText: '@rider_22' },
    logo: 'dark',
  },
] as const;

for (const { name, vehicle, trackName, createRecording, settings, logo } of STATES) {
  test(`share card: ${name}`, async ({ app, page, t }) => {
    const imageDirectory = `${app.screenshotSettings.directory}/cards`;
    await mkdir(imageDirectory, { recursive: true });
    const session = createSeedSession(createRecording(), { vehicleId: vehicle.id, trackName });
    await app.open({ settings, vehicles: [vehicle], sessions: [session] });
    await openSessionCard(app, vehicle.name);
    await app.getButton(t('sessions.detail.shareCard')).click();

    await app.getButton(new RegExp(t('branding.title'))).click();
    if (logo) {
      await chooseLogo(app, t, logo);
      const background = t(`branding.background.${logo === 'dark' ? 'white' : 'none'}`);
      await page.getByRole('radio', { name: background }).click();
    }
    await expect(app.getField(t('branding.text'))).toBeVisible();
    await app.captureScreen(`branding-${name}`);
    await app.goBack();

    for (const format of CARD_FORMATS) {
      await page.getByRole('radio', { name: t(`shareCard.format.${format}`) }).click();
      await app.captureScreen(`share-card-${name}-${format}`);
      const image = await receiveSharedFile(app.getButton(t('shareCard.share')));
      await writeFile(`${imageDirectory}/${name}-${format}.png`, image.buffer);
    }
  });
}
