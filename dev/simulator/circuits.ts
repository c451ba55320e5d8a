import { createCircuit } from './circuit';
import type { VehiclePerformance } from './speedProfile';

const SPORT_BIKE: VehiclePerformance = {
  topSpeedKmh: 265,
  accelerationG: 0.62,
  brakingG: 0.95,
  lateralG: 1.08,
};

const RENTAL_KART: VehiclePerformance = {
  topSpeedKmh: 95,
  accelerationG: 0.35,
  brakingG: 0.7,
  lateralG: 1,
};

/** 1,000 m, clockwise, 60.000 s. Corner index 1 has its braking zone in the first of 3 sectors. */
export const BASE_CIRCUIT = createCircuit({
  name: 'Base circuit',
  origin: { lat: 52.2405, lon: 17.4121 },
  lengthM: 1000,
  lapTimeMs: 60_000,
  performance: RENTAL_KART,
  vertices: [
    [100, 0, 40],
    [185, -120, 13],
    [70, -140, 16],
    [40, -225, 15],
    [-45, -215, 15],
    [-30, -110, 15],
    [-170, -125, 13],
    [-110, 0, 30],
  ],
});

export const ASHDOWN_PARK = createCircuit({
  name: 'Ashdown Park',
  origin: { lat: 52.6718, lon: -0.1834 },
  lengthM: 3500,
  lapTimeMs: 98_000,
  performance: SPORT_BIKE,
  vertices: [
    [427, 106, 44],
    [308, -119, 150],
    [601, -262, 95],
    [490, -517, 135],
    [211, -432, 170],
    [161, -130, 62],
    [-70, -172, 105],
    [-27, -429, 230],
    [-306, -757, 34],
    [-376, -702, 42],
    [-219, -405, 105],
    [-478, -315, 85],
    [-417, -104, 115],
  ],
});

export const VALLE_SERENA = createCircuit({
  name: 'Valle Serena',
  origin: { lat: 44.9312, lon: 10.7246 },
  lengthM: 2400,
  lapTimeMs: 78_000,
  performance: SPORT_BIKE,
  vertices: [
    [293, -62, 38],
    [337, 46, 55],
    [153, 141, 60],
    [275, 381, 58],
    [107, 458, 100],
    [4, 357, 140],
    [-4, 124, 34],
    [-103, 119, 42],
    [-119, 353, 55],
    [-332, 408, 70],
    [-286, 194, 120],
    [-391, 83, 30],
  ],
});

export const FOXHOLLOW_KART_TRACK = createCircuit({
  name: 'Foxhollow Karting',
  origin: { lat: 50.6127, lon: 6.5493 },
  lengthM: 900,
  lapTimeMs: 52_000,
  performance: { topSpeedKmh: 120, accelerationG: 0.45, brakingG: 0.9, lateralG: 1.4 },
  vertices: [
    [95, 0, 22],
    [115, -95, 14],
    [78, -112, 14],
    [55, -42, 13],
    [15, -45, 14],
    [20, -140, 20],
    [-70, -165, 15],
    [-85, -125, 15],
    [-30, -95, 14],
    [-45, -50, 16],
    [-115, -70, 15],
    [-105, 0, 24],
  ],
});
