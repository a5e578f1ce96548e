import type { Point } from '@latchway/shared/rules/distance';
import { DEGREE, type GazetteerIndex } from './index-file.ts';
import { stringAt } from './string-table.ts';

/** A row of the index. Its text is decoded on demand, since most namesakes are never asked for it. */
export class Town implements Point {
  readonly lat: number;
  readonly lng: number;
  readonly population: number;
  readonly #index: GazetteerIndex;
  #division?: string[];

  constructor(
    index: GazetteerIndex,
    readonly id: number,
  ) {
    this.#index = index;
    this.lat = index.lat[id]! / DEGREE;
    this.lng = index.lng[id]! / DEGREE;
    this.population = index.population[id]!;
  }

  get name(): string {
    return stringAt(this.#index.names, this.id);
  }

  get country(): string {
    return this.#divisionField(0);
  }

  get regionName(): string {
    return this.#divisionField(1);
  }

  get region(): string {
    return this.#divisionField(2);
  }

  get county(): string {
    return this.#divisionField(3);
  }

  get isDistrict(): boolean {
    return this.#index.isDistrict[this.id] === 1;
  }

  get timezone(): string {
    return this.#index.zones[this.#index.zone[this.id]!]!;
  }

  #divisionField(position: number): string {
    const { divisions, division } = this.#index;
    return (this.#division ??= stringAt(divisions, division[this.id]!).split('\t'))[position]!;
  }
}
