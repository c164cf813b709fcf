import airport from '../../../../assets/map/airport.png';
import beach from '../../../../assets/map/beach.png';
import hospital from '../../../../assets/map/hospital.png';
import hotel from '../../../../assets/map/hotel.png';
import port from '../../../../assets/map/port.png';
import sight from '../../../../assets/map/sight.png';

/** Lucide's icons on discs, at twice the size shown, each named after its kind of place. */
export const ICONS: Record<string, number> = { airport, beach, hospital, hotel, port, sight };
