/** The usual width of a bold character in the systems' typefaces, as a share of the type size. */
const WIDTH = { lowerCase: 0.52, other: 0.6 };

/** Roughly how many times its size a text can grow and still fit `room` on one line. */
export function scaleToFit(text: string, fontSize: number, room: number): number {
  const others = text.replace(/[a-zà-ÿ]/g, '').length;
  return room / (fontSize * (others * WIDTH.other + (text.length - others) * WIDTH.lowerCase));
}
