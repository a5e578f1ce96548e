/** Territories with a code of their own, whose addresses often end in another country's name. */
export const TERRITORIES: Record<string, string[]> = {
  AX: ['Finland', 'Suomi'],
  PR: ['USA', 'United States'],
  HK: ['China'],
  MO: ['China'],
  GG: ['UK', 'United Kingdom'],
  JE: ['UK', 'United Kingdom'],
  IM: ['UK', 'United Kingdom'],
  RE: ['France'],
  GP: ['France'],
  MQ: ['France'],
  GF: ['France'],
};
