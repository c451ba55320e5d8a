import type { LucideIcon, LucideProps } from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import Motorbike from 'lucide-react-native/icons/motorbike';
import { forwardRef } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { VehicleType } from '@/types/vehicle';

const KART_PATH =
  'M3 16.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0M16 17a2 2 0 1 0 4 0a2 2 0 1 0-4 0' +
  'M8 17h8M5 7l2.5 5.5a2 2 0 0 0 1.8 1.2H11M15.5 13l-2-3.5M12 10.5l3-2' +
  'M15.5 13h2.5l4 3';
const QUAD_PATH =
  'M2 17a3 3 0 1 0 6 0a3 3 0 1 0-6 0M16 17a3 3 0 1 0 6 0a3 3 0 1 0-6 0M8 17h8' +
  'M2 11h5l3 2.5h4l3-2.5h5M17 11l-2-5h-2.5M5 8h4l2 2h5';

/** Draws `path` in the manner of a lucide icon, for the vehicles that lucide lacks. */
function createOutlineIcon(path: string): LucideIcon {
  return forwardRef<Svg, LucideProps>(function OutlineIcon({ size = 24, color }, ref) {
    return (
      <Svg ref={ref} width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Path
          d={path}
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  });
}

export const VEHICLE_ICONS: Record<VehicleType, LucideIcon> = {
  bike: Motorbike,
  kart: createOutlineIcon(KART_PATH),
  quad: createOutlineIcon(QUAD_PATH),
  car: Car,
};
