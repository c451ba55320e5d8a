import { createFittingRotation } from './fittingRotation';

const SOUTH_END = { lat: 0, lon: 0 };
const NORTH_END = { lat: 0.01, lon: 0 };
const NARROW_CIRCUIT = [SOUTH_END, NORTH_END, { lat: 0.01, lon: 0.004 }, { lat: 0, lon: 0.004 }];

describe('createFittingRotation', () => {
  it('turns a north-south circuit on its side in a wide frame', () => {
    const rotatePoint = createFittingRotation(NARROW_CIRCUIT, { width: 500, height: 200 });

    expect(rotatePoint(NORTH_END).lat).toBeCloseTo(0, 6);
  });

  it('keeps north up when the circuit fits as it is', () => {
    const rotatePoint = createFittingRotation(NARROW_CIRCUIT, { width: 200, height: 500 });

    expect(rotatePoint(NORTH_END).lat).toBeCloseTo(NORTH_END.lat, 6);
  });
});
