import type { MapButton as PhoneMapButton } from './MapButton.tsx';

/** The map exists only on phones. */
export const MapButton: typeof PhoneMapButton = () => null;
