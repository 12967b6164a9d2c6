import { type } from './scales';

/** The widest a bold tabular character gets, as a share of the font size. */
const CHARACTER_WIDTH = 0.62;

interface FittedText {
  variant: keyof typeof type;
  maxFontSizeMultiplier: number;
  style: { fontSize: number };
}

/** Props for a `Text` that keep a figure of this many characters on one line, at any text size. */
export function fitFigure(
  variant: keyof typeof type,
  characters: number,
  room: number,
  mostGrowth = Infinity,
): FittedText {
  const largestThatFits = room / (characters * CHARACTER_WIDTH);
  const fontSize = Math.min(type[variant].fontSize, largestThatFits);
  return {
    variant,
    maxFontSizeMultiplier: Math.min(mostGrowth, largestThatFits / fontSize),
    style: { fontSize },
  };
}
