import type { County } from './place-index';

/** Counties that Britons write but GeoNames lacks, as rough boxes: south, north, west, east. */
const BOXES: Record<string, [number, number, number, number]> = {
  antrim: [54.5, 55.25, -6.65, -5.7],
  armagh: [54.05, 54.5, -6.85, -6.3],
  avon: [51.3, 51.6, -2.95, -2.3],
  'bedfordshire,beds': [51.85, 52.3, -0.65, -0.2],
  'berkshire,berks': [51.35, 51.6, -1.55, -0.55],
  cheshire: [53, 53.45, -3.15, -2],
  cleveland: [54.5, 54.7, -1.4, -0.85],
  clwyd: [52.9, 53.35, -3.7, -2.8],
  'cumberland,westmorland': [54.2, 55.1, -3.6, -2.2],
  down: [54.05, 54.7, -6.35, -5.45],
  dyfed: [51.65, 52.5, -5.3, -3.75],
  'glamorgan,mid glamorgan,south glamorgan,west glamorgan': [51.4, 51.78, -4.25, -3.1],
  'greater manchester,gtr manchester': [53.35, 53.65, -2.7, -1.95],
  gwent: [51.55, 51.9, -3.3, -2.65],
  'humberside,east yorkshire,east yorks,e yorkshire,e yorks': [53.5, 54.15, -0.95, 0.1],
  merseyside: [53.3, 53.68, -3.2, -2.6],
  'middlesex,middx': [51.4, 51.7, -0.52, -0.02],
  'northamptonshire,northants': [52, 52.6, -1.3, -0.4],
  'south yorkshire,south yorks,s yorkshire,s yorks': [53.3, 53.65, -1.7, -0.9],
  sussex: [50.73, 51.15, -0.95, 0.8],
  'tyne and wear,tyne wear': [54.82, 55.07, -1.8, -1.35],
  tyrone: [54.35, 54.9, -7.7, -6.5],
  'west midlands,w midlands': [52.36, 52.65, -2.2, -1.45],
  'west yorkshire,west yorks,w yorkshire,w yorks': [53.55, 53.95, -2.15, -1.2],
  'yorkshire,yorks': [53.3, 54.6, -2.5, 0.1],
};

/** The post's short forms of counties that GeoNames has. */
export const SHORTENED_COUNTIES = new Map(
  Object.entries({
    bucks: 'buckinghamshire',
    cambs: 'cambridgeshire',
    derbys: 'derbyshire',
    glos: 'gloucestershire',
    hants: 'hampshire',
    herts: 'hertfordshire',
    lancs: 'lancashire',
    leics: 'leicestershire',
    lincs: 'lincolnshire',
    notts: 'nottinghamshire',
    oxon: 'oxfordshire',
    salop: 'shropshire',
    staffs: 'staffordshire',
    warks: 'warwickshire',
    wilts: 'wiltshire',
    worcs: 'worcestershire',
  }),
);

/** Enough that a small town of the same name is not mistaken for one of these. */
const NOMINAL_POPULATION = 500_000;

export const POSTAL_COUNTIES = new Map(
  Object.entries(BOXES).flatMap(([keys, [south, north, west, east]]) =>
    keys
      .split(',')
      .map((key): [string, County] => [
        key,
        { countryCode: 'GB', south, north, west, east, population: NOMINAL_POPULATION },
      ]),
  ),
);
