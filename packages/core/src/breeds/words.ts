import { searchWords } from '../folding';

/** German joins these to a breed's name: "Labradormischling". */
const JOINED_ENDING = /(?<=\p{L}{4})(mischling|mix|welpe|hue?ndin)$/u;

/** As `searchWords`, with signs read as words. */
export function breedWords(text: string): string[] {
  return searchWords(
    text
      .replace(/\bn\/a\b/i, 'unknown')
      .replace(/[×✕✖+]/g, ' x ')
      .replace(/[&/]/g, ' and '),
  ).flatMap((word) => word.split(JOINED_ENDING).filter(Boolean));
}

/** What people say around a breed's name. Model-labelled. */
const EXTRA_WORDS = {
  filler: `a an the and or with of my our is its he she hes shes i think maybe probably possibly mostly
    some sort kind type breed bred dog dogs doggo pup pups puppy pure purebred pedigree full kc akc fci
    registered variety coat coated colour color coloured colored hair haired sized size line lines
    hund rasse reinrassig und mit ein eine chien chienne race de du des d la le l un une et avec poil
    perro perra raza del el los las y con pelo`,
  description: `black white brown red blue yellow golden gold grey gray silver cream chocolate choc
    liver lilac fawn tan apricot sable merle brindle roan dapple dappled piebald parti phantom tri
    tricolour tricolor bicolour bicolor harlequin blenheim ruby lemon orange ginger champagne charcoal
    isabella mahogany wheaten sesame beige blonde caramel salt pepper fox nose spotted dark light
    long short wire wiry rough smooth broken curly wavy fluffy scruffy woolly straight soft double
    longhaired shorthaired wirehaired roughhaired smoothhaired longhair shorthair wirehair longcoat
    mini miniature toy teacup micro pocket tiny little small medium standard large big giant petite xl xxl
    young old senior adult baby junior year years yr yo month months week weeks male female boy girl bitch
    working work show field sporting racing racer ex retired farm generation gen first second multigen
    schwarz schwarzer weiss weisser braun brauner rot roter blau blauer grau klein kleiner gross grosser
    zwerg kurzhaar langhaar rauhaar welpe hundin huendin rude ruede jahre
    noir blanc marron roux bleu gris chocolat fauve nain petit grand court dur chiot ans
    negro blanco rojo azul dorado canela enano miniatura pequeno mediano grande corto largo duro cachorro anos`,
  place: `english british uk irish scottish welsh american us usa canadian australian european german
    french spanish portuguese italian dutch belgian swiss greek cypriot romanian bulgarian hungarian
    polish czech serbian bosnian croatian macedonian ukrainian russian turkish moroccan egyptian african
    mexican brazilian caribbean indian thai bali korean japanese chinese east west
    england ireland america germany france spain portugal italy greece cyprus romania bulgaria hungary
    poland serbia bosnia ukraine turkey mexico thailand korea china from imported import
    aus rumanien rumanischer spanien spanischer ungarn griechenland roumanie roumain espagne rumania`,
  /** Alone, these say that the breed is unknown. Beside a breed they say nothing. */
  unknown: `rescue rescued shelter pound adopted stray street village soi rez unknown unsure uncertain mystery
    dont do not no know knows known idea clue sure dunno idk who nobody none all bit everything
    tierschutz tierschutzhund tierheim strassenhund streuner unbekannt keine ahnung nicht
    inconnu inconnue refuge rue je ne sais pas sans desconocido desconocida callejero callejera
    rescatado adoptado sin se lo definida`,
  mix: `x multi mix mixed mixture cross crossed crossbreed crossbred mixbreed mixedbreed hybrid half part
    mutt supermutt mongrel heinz bitsa bitzer varieties
    mischling mischlingshund mischung promenadenmischung kreuzung
    croise croisee croisement batard corniaud melange
    mestizo mestiza cruce cruzado cruzada mezcla criollo chucho quiltro`,
};

export type ExtraKind = keyof typeof EXTRA_WORDS;

const extraKinds = new Map(
  Object.entries(EXTRA_WORDS).flatMap(([kind, words]) =>
    breedWords(words).map((word) => [word, kind as ExtraKind]),
  ),
);

/** An age, a weight, a share or a generation such as "F1b". */
const FIGURE = /^f?\d/;

export function extraKindOf(word: string): ExtraKind | undefined {
  return FIGURE.test(word) ? 'filler' : extraKinds.get(word);
}

/** The kind of extra word that a half-typed one may become. */
export function extraKindStarting(start: string): ExtraKind | undefined {
  return [...extraKinds].findLast(([word]) => word.startsWith(start))?.[1];
}

/** These name a family of breeds, so an unknown word beside one may be a breed that we lack. */
export const FAMILY_NAMES = new Set(
  breedWords(`bulldog mastiff mastin dogo dogge pointer collie sheepdog husky greyhound wolfhound
    foxhound elkhound ridgeback podenco heeler doodle bully basset bouvier bichon pit`),
);
