import type { DogProfile } from '@dos/core/api/dogs';
import { HEALTH_TYPES, type EntryContent, type HealthType } from '@dos/core/api/health';
import { breedLabel } from '@dos/core/breeds/label';
import type { CalendarDate } from '@dos/core/calendar';
import { t } from 'i18next';
import {
  notReadyText,
  seasonText,
  temperamentSummary,
  walksSummary,
} from '@/hooks/dogs/detail-wording';
import type { Printable } from '@/lib/device/pdf/printable';
import { formatDay } from '@/lib/i18n/dates';
import { detailLines, fieldLabel, inDateOrder } from './fields';

const STYLE = `
  @page { size: A4; margin: 16mm; @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; } }
  body { margin: 0; font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #000; }
  h1, dd, td { overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 22pt; line-height: 1.2; }
  h2 { margin: 20pt 0 4pt; font-size: 13pt; color: #0062cc; break-after: avoid; }
  p { margin: 2pt 0; color: #555; }
  dl { display: flex; flex-wrap: wrap; gap: 6pt 28pt; padding: 10pt 0; border: solid #000; border-width: 0.75pt 0; }
  dd { margin: 0; }
  dt, th { font-size: 8pt; font-weight: 600; text-transform: uppercase; color: #555; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 8pt 5pt 0; border-bottom: 0.5pt solid #bbb; text-align: left; vertical-align: top; }
  th:first-child, th:last-child { width: 20%; }
  td { white-space: pre-wrap; }
  strong, span { display: block; }`;

/** The only way that text enters the document, so it always prints as typed. */
function textIn(tag: string, text: string): string {
  return `<${tag}>${text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`)}</${tag}>`;
}

function dogDetails(dog: DogProfile): string {
  const day = formatDay(dog.birthDate);
  const facts = [
    ['breed', breedLabel(dog)],
    ['born', dog.isBirthDateEstimated ? t('health.document.estimated', { day }) : day],
    ['sex', t(`dogs.sex.${dog.sex}`)],
    ['size', t(`dogs.size.${dog.size}`)],
    [
      'neutered',
      dog.isNeutered === null ? '' : t(dog.isNeutered ? 'dogs.neutered.yes' : 'dogs.neutered.no'),
    ],
    ['owner', dog.owner.displayName],
    ['season', seasonText(dog)],
    ['meeting', notReadyText(dog)],
    ['temperament', temperamentSummary(dog)],
    ['walks', walksSummary(dog)],
  ] as const;
  const items = facts
    .filter(([, value]) => value !== '')
    .map(
      ([name, value]) =>
        `<div>${textIn('dt', t(`health.document.${name}`))}${textIn('dd', value)}</div>`,
    );
  return `<dl>${items.join('')}</dl>`;
}

function entryRow(entry: EntryContent): string {
  const lines = detailLines(entry, ['date', 'title', 'nextDueDate']);
  const cells = [
    textIn('td', formatDay(entry.date)),
    `<td>${textIn('strong', entry.title)}${lines.map((line) => textIn('span', line)).join('')}</td>`,
    textIn('td', entry.nextDueDate ? formatDay(entry.nextDueDate) : ''),
  ];
  return `<tr>${cells.join('')}</tr>`;
}

function section(type: HealthType, entries: EntryContent[]): string {
  const heading = textIn('h2', t(`health.${type}.tab`));
  if (entries.length === 0) return heading + textIn('p', t('health.document.none'));
  // The column heads repeat on every page, so the middle one says which section this is.
  const heads = [
    fieldLabel(type, 'date'),
    t(`health.${type}.tab`),
    fieldLabel(type, 'nextDueDate'),
  ].map((head) => textIn('th', head));
  const rows = entries.map(entryRow).join('');
  return `${heading}<table><thead><tr>${heads.join('')}</tr></thead><tbody>${rows}</tbody></table>`;
}

/** The dog's details, then each kind of entry in date order. */
export function healthDocument(
  dog: DogProfile,
  entries: EntryContent[],
  today: CalendarDate,
): Printable {
  const title = t('health.document.title', { name: dog.name });
  const html = [
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `${textIn('title', title)}<style>${STYLE}</style></head><body>`,
    textIn('h1', title),
    textIn('p', t('health.document.exported', { day: formatDay(today) })),
    dogDetails(dog),
    ...HEALTH_TYPES.map((type) => section(type, inDateOrder(entries, type))),
    '</body></html>',
  ].join('');
  return { title, html };
}
