import { expect, type Locator } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { LapSide } from '@/types/comparison';

import type { AppDriver } from './AppDriver';
import { matchSubstring, openSessionCard } from './sessionSteps';

/** The parts of the Compare screen. */
export class CompareDriver {
  constructor(
    private readonly app: AppDriver,
    private readonly t: TFunction,
  ) {}

  /** Opens Compare from the newest session on the track. */
  async openFromSession(trackName: string) {
    await openSessionCard(this.app, trackName);
    await this.app.getButton(this.t('sessions.detail.compare')).click();
  }

  getMap(): Locator {
    return this.app.page.getByRole('group', { name: this.t('compare.map.label') });
  }

  getMarker(side: LapSide): Locator {
    return this.app.page.getByTestId(`marker:vehicle:${side}`);
  }

  getDeltaChart(): Locator {
    return this.app.page.getByRole('slider', { name: this.t('compare.chart.deltaLabel') });
  }

  getSelector(side: LapSide): Locator {
    return this.app.page
      .getByTestId('lapSelectors')
      .getByRole('button')
      .nth(side === 'a' ? 0 : 1);
  }

  /** `name` is that of a sector or a turn. */
  getSegmentChip(name: string): Locator {
    return this.app.getButton(matchSubstring(this.t('compare.segmentLabel', { name, delta: '' })));
  }

  /** Chooses a lap of the first session in the picker that has one of that number. */
  async chooseLap(side: LapSide, number: number) {
    await this.getSelector(side).click();
    const label = this.app.page.getByText(this.t('sessions.lap', { number }), { exact: true });
    await this.app.getDialog().getByRole('radio').filter({ has: label }).first().click();
    await expect(this.app.getDialog()).toBeHidden();
  }

  /** Drags a finger along the delta chart to `fraction` of its plot. */
  async scrubTo(fraction: number) {
    const { mouse } = this.app.page;
    await this.getDeltaChart().scrollIntoViewIfNeeded();
    const { x, y, width, height } = (await this.getDeltaChart().boundingBox())!;
    const [plotLeft, plotWidth] = [x + 36, width - 41];
    await mouse.move(x + 2, y + height / 2);
    await mouse.down();
    await mouse.move(plotLeft + fraction * plotWidth, y + height / 2, { steps: 4 });
    await mouse.up();
  }
}
