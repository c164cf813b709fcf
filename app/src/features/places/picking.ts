import type { Place, Point } from '@island-ride/core/places';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { defineStore } from '../../api';
import { useNavigator } from '../../navigation';

export interface PickedPlace extends Place {
  /** The pin may be about a kilometre out, so its user should be offered to move it. */
  approximate?: boolean;
  /** A saved place's note for the driver. */
  note?: string;
}

export interface PlaceRequest {
  purpose: 'pickup' | 'dropoff' | 'place';
  /** Among equal matches, those nearest this come first. By default, the device's location. */
  near?: Point | null;
  /** The end of the trip that is already chosen, and so is not suggested. */
  otherEnd?: Place;
  /** Opens straight on the map, to move this pin. */
  pin?: PickedPlace;
  /** Runs once the asking screen is in front again. It does not run if the user goes back. */
  onPicked: (place: PickedPlace) => void;
}

/** A function cannot be a screen's parameter, so the open request waits here. */
class Requests {
  open: PlaceRequest | null = null;

  set(request: PlaceRequest | null): void {
    this.open = request;
  }
}

const useRequests = defineStore(() => new Requests());

/** The one way for a screen to ask for a place. */
export function usePickPlace(): (request: PlaceRequest) => void {
  const requests = useRequests();
  const navigator = useNavigator();
  return (request) => {
    requests.set(request);
    navigator.navigate(request.pin ? 'PlaceOnMap' : 'PlaceSearch');
  };
}

const PICKING_SCREENS: string[] = ['PlaceSearch', 'PlaceOnMap'];

/**
 * The request that a picking screen was opened for, whose `onPicked` also closes those screens.
 * After a reload nobody is waiting for an answer, so there is none, and the screen leaves.
 */
export function usePlaceRequest(): PlaceRequest | null {
  const requests = useRequests();
  const navigator = useNavigator();
  const isFocused = useIsFocused();
  const [request] = useState(requests.open);
  useEffect(() => {
    if (!request && isFocused) navigator.goBack();
  }, [request, isFocused, navigator]);

  return (
    request && {
      ...request,
      onPicked(place) {
        // A second tap can land before the screen has gone.
        if (requests.open === null) return;
        requests.set(null);
        const { routes } = navigator.getState();
        navigator.pop(routes.filter(({ name }) => PICKING_SCREENS.includes(name)).length);
        request.onPicked(place);
      },
    }
  );
}
