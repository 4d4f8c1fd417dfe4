/** The colours and shapes that a drawn dog is put together from. They are art, not theme. */
const COATS = [
  { fur: '#E3A857', ears: '#B97A2C', muzzle: '#FBEBD0' },
  { fur: '#9A6240', ears: '#6B3F26', muzzle: '#F1DCC3' },
  { fur: '#FBF3E4', ears: '#D9B382', muzzle: '#FFFFFF' },
  { fur: '#5A5C68', ears: '#383944', muzzle: '#ECE9E4' },
  { fur: '#D4793E', ears: '#A2502A', muzzle: '#FFF4E6' },
  { fur: '#B3B9C4', ears: '#767E8E', muzzle: '#F6F7F9' },
] as const;

const BACKDROPS = [
  { light: '#CFE4F7', dark: '#22384D', collar: '#E0533D' },
  { light: '#D3ECD9', dark: '#23402F', collar: '#E58A1F' },
  { light: '#FBE0D3', dark: '#4B3028', collar: '#1F8A8A' },
  { light: '#E3DBF6', dark: '#362F52', collar: '#3E9B57' },
  { light: '#FAEBB9', dark: '#463C1C', collar: '#2F72D0' },
] as const;

/** The left ear; the right one is its mirror image. */
const EARS = [
  { path: 'M74 53C52 46 33 70 33 104c0 21 19 27 26 9 6-16 6-40 15-60Z', isBehind: false },
  { path: 'M55 86C46 64 46 42 52 27c2-5 7-5 11-2 12 8 22 18 28 30Z', isBehind: true },
  {
    path: 'M82 52C68 40 46 44 38 58c-4 8 4 26 13 33 4 3 8 1 10-4 4-13 11-26 21-35Z',
    isBehind: false,
  },
] as const;

const MARKINGS = ['plain', 'blaze', 'patch', 'brows'] as const;

interface PlaceholderLook {
  coat: (typeof COATS)[number];
  backdrop: (typeof BACKDROPS)[number];
  ear: (typeof EARS)[number];
  marking: (typeof MARKINGS)[number];
  isPanting: boolean;
  tilt: number;
}

/** The same dog always gets the same one of 2,160 looks. */
export function placeholderLook(dogId: string): PlaceholderLook {
  let rest = [...dogId].reduce((hash, char) => (hash * 31 + char.charCodeAt(0)) % 1_000_003, 7);
  function next<Option>(options: readonly [Option, ...Option[]]): Option {
    const option = options[rest % options.length] ?? options[0];
    rest = Math.floor(rest / options.length);
    return option;
  }
  return {
    coat: next<PlaceholderLook['coat']>(COATS),
    backdrop: next<PlaceholderLook['backdrop']>(BACKDROPS),
    ear: next<PlaceholderLook['ear']>(EARS),
    marking: next(MARKINGS),
    isPanting: next([true, false]),
    tilt: next([-7, 0, 7]),
  };
}
