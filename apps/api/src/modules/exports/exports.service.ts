import type { InputOf } from '@latchway/shared/contracts/call';
import type {
  ExportedFile,
  exportEvents,
  ExportFormat,
  exportKeys,
} from '@latchway/shared/contracts/exports';
import type { Page } from '@latchway/shared/contracts/fields';
import type { Translate } from '@latchway/shared/contracts/validation';
import { isTimeZone, wallClock } from '@latchway/shared/rules/zone';
import { CSV_MEDIA_TYPE, writeCsv } from '@latchway/shared/sheets/write-csv';
import { Injectable } from '@nestjs/common';
import { Clock, HOUR } from '../../infra/clock.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { FieldRefusal, Refusal } from '../../infra/http/refusal.ts';
import { Limits } from '../../infra/security/limits.ts';
import { EventsService } from '../events/events.service.ts';
import { KeysService } from '../keys/keys.service.ts';
import { eventColumns, keyColumns, type Columns } from './export-columns.ts';

const MAX_ROWS = 50_000;
const PAGE_SIZE = 2000;
const EXPORTS_A_PERSON = { max: 60, windowMs: HOUR };

interface Export<Item> {
  name: 'keys' | 'log';
  format: ExportFormat;
  timezone: string;
  columns: Columns<Item>;
  readPage: (paging: { cursor?: string; limit: number }) => Promise<Page<Item>>;
}

@Injectable()
export class ExportsService {
  constructor(
    private readonly clock: Clock,
    private readonly events: EventsService,
    private readonly keys: KeysService,
    private readonly limits: Limits,
  ) {}

  ofKeys(
    caller: Caller,
    { format, timezone, ...filters }: InputOf<typeof exportKeys>,
    t: Translate,
  ): Promise<ExportedFile> {
    return this.write(caller, t, {
      name: 'keys',
      format,
      timezone,
      columns: keyColumns(t, timezone),
      readPage: (paging) => this.keys.list(caller, { ...filters, ...paging }),
    });
  }

  ofEvents(
    caller: Caller,
    { format, timezone, ...filters }: InputOf<typeof exportEvents>,
    t: Translate,
  ): Promise<ExportedFile> {
    return this.write(caller, t, {
      name: 'log',
      format,
      timezone,
      columns: eventColumns(timezone),
      readPage: (paging) => this.events.list(caller, { ...filters, ...paging }),
    });
  }

  private async write<Item>(
    caller: Caller,
    t: Translate,
    wanted: Export<Item>,
  ): Promise<ExportedFile> {
    const { name, format, timezone, columns } = wanted;
    if (!isTimeZone(timezone)) throw new FieldRefusal('timezone', 'validation:invalid');
    await this.limits.enforce(`export:${caller.userId}`, EXPORTS_A_PERSON);
    const rows = await readRows(wanted);
    const table = [Object.keys(columns).map((header) => t(header)), ...rows];
    const { mediaType, content } = await encode(format, t(`exports:sheet.${name}`), table);
    return {
      fileName: `${name}-${wallClock(this.clock.now(), timezone).date}.${format}`,
      mediaType,
      rows: rows.length,
      base64: content.toString('base64'),
    };
  }
}

async function readRows<Item>({ columns, readPage }: Export<Item>): Promise<string[][]> {
  const cells = Object.values(columns);
  const rows: string[][] = [];
  let cursor: string | undefined;
  do {
    if (rows.length >= MAX_ROWS)
      throw new Refusal(422, 'export_too_big', 'exports:errors.tooBig', { limit: MAX_ROWS });
    const page = await readPage({ cursor, limit: PAGE_SIZE });
    rows.push(...page.items.map((item) => cells.map((cell) => String(cell(item) ?? ''))));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return rows;
}

async function encode(format: ExportFormat, sheetName: string, table: string[][]) {
  if (format === 'csv') return { mediaType: CSV_MEDIA_TYPE, content: Buffer.from(writeCsv(table)) };
  // SheetJS is slow to load, and most servers never need it.
  const { XLSX_MEDIA_TYPE, writeXlsx } = await import('@latchway/shared/sheets/write-xlsx');
  return { mediaType: XLSX_MEDIA_TYPE, content: Buffer.from(writeXlsx(sheetName, table)) };
}
