import { MAX_CORNERS } from '@island-ride/core/fares';
import { metresBetween, type Point } from '@island-ride/core/places';
import { useState } from 'react';

interface Border {
  corners: Point[];
  /** The corner that the next tap moves. */
  held: number | null;
  hold: (corner: number) => void;
  place: (point: Point) => void;
  removeHeld: () => void;
  canUndo: boolean;
  undo: () => void;
}

/** Puts a corner into the side that it lengthens least. */
function inNearestSide(corners: Point[], point: Point): Point[] {
  const detours = corners.map((corner, index) => {
    const before = corners.at(index - 1) ?? corner;
    return (
      metresBetween(before, point) + metresBetween(point, corner) - metresBetween(before, corner)
    );
  });
  const side = detours.indexOf(Math.min(...detours));
  return [...corners.slice(0, side), point, ...corners.slice(side)];
}

/** Drawing by taps. A new border is traced corner after corner; a finished one is pulled out. */
export function useBorder(
  { value: corners, onChange }: { value: Point[]; onChange: (corners: Point[]) => void },
  isFinished: boolean,
): Border {
  const [held, setHeld] = useState<number | null>(null);
  const [earlier, setEarlier] = useState<Point[][]>([]);

  function change(next: Point[], history = [...earlier, corners]): void {
    setEarlier(history);
    setHeld(null);
    onChange(next);
  }

  return {
    corners,
    held,
    hold: (corner) => setHeld(corner === held ? null : corner),
    place(point) {
      if (held !== null) {
        change(corners.map((corner, index) => (index === held ? point : corner)));
      } else if (corners.length < MAX_CORNERS) {
        change(isFinished ? inNearestSide(corners, point) : [...corners, point]);
      }
    },
    removeHeld: () => change(corners.filter((_, index) => index !== held)),
    canUndo: earlier.length > 0,
    undo: () => change(earlier.at(-1) ?? corners, earlier.slice(0, -1)),
  };
}
