/** How one language names its streets, and where that language is written on envelopes. */
interface Style {
  countries: string;
  /** Words that start a street's name, as in “Rue de Lyon”. */
  openings?: string;
  /** Words that end one, as in “Oxford Street”; some only after a hyphen. */
  endings?: string;
  /** The ends of names written as one word, as in “Hauptstraße”. */
  suffixes?: string;
}

const SPANISH = 'ES MX AR CL CO PE UY EC CR DO';

const STYLES: Style[] = [
  // People write English street words about every country, so these point to none.
  {
    countries: '',
    endings:
      'street st road rd avenue ave lane ln drive dr way close crescent cres terrace tce place pl square sq court ct boulevard blvd highway hwy parade esplanade causeway quay row mews gardens circle parkway pkwy walk building house',
  },
  {
    countries: 'FR BE CH LU CA MC MA',
    openings: 'rue avenue boulevard bd place route quai chemin rte impasse allee cours chaussee',
  },
  { countries: 'PT BR', openings: 'rua travessa praca estrada rodovia' },
  { countries: `${SPANISH} PT BR`, openings: 'avenida avda alameda' },
  { countries: SPANISH, openings: 'calle carrera carretera ctra paseo plaza camino barrio' },
  { countries: 'ES AD', openings: 'carrer passeig placa avinguda' },
  {
    countries: 'IT CH',
    openings: 'via viale corso piazza piazzale vicolo strada localita contrada fondamenta',
  },
  { countries: 'IT PT BR', openings: 'largo' },
  {
    countries: 'DE AT CH',
    endings: 'strasse str platz allee gasse',
    suffixes: 'strasse str gasse platz allee',
  },
  {
    countries: 'BE NL',
    endings: 'straat laan plein',
    suffixes: 'straat laan plein gracht steenweg',
  },
  { countries: 'DE AT CH BE NL', endings: 'weg', suffixes: 'weg' },
  { countries: 'SE FI', suffixes: 'gatan vagen' },
  { countries: 'FI', endings: 'katu tie', suffixes: 'katu tie kuja' },
  { countries: 'DK', endings: 'vej', suffixes: 'vej vejen gade' },
  { countries: 'NO', endings: 'vei', suffixes: 'vei veien vegen' },
  { countries: 'PL SI HR', openings: 'ul ulica aleja' },
  { countries: 'HU', endings: 'utca' },
  { countries: 'TR', endings: 'caddesi sokak' },
  { countries: 'MY ID SG', openings: 'jalan jl' },
  { countries: 'JP', endings: 'dori' },
  { countries: 'KR', endings: '-ro -daero -gil' },
  { countries: '', openings: 'av ул улица проспект' },
];

const countriesBy = (kind: Exclude<keyof Style, 'countries'>): Map<string, string[]> =>
  new Map(
    STYLES.flatMap((style) => {
      const countries = style.countries.match(/\w+/g) ?? [];
      return (style[kind]?.split(' ') ?? []).map((word) => [word, countries] as const);
    }),
  );

/** Each word, with the countries that it points to. */
export const STREET_OPENINGS = countriesBy('openings');
export const STREET_ENDINGS = countriesBy('endings');

const SUFFIXES = countriesBy('suffixes');
const ONE_WORD_STREET = new RegExp(`^.{3,}?(${[...SUFFIXES.keys()].join('|')})$`);

/** The countries that a one-word street name points to; undefined for any other word. */
export const oneWordStreet = (word: string): string[] | undefined =>
  SUFFIXES.get(ONE_WORD_STREET.exec(word)?.[1] ?? '');
