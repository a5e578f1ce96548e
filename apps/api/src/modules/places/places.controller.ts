import type { InputOf, OutputOf } from '@latchway/shared/contracts/call';
import { geocode } from '@latchway/shared/contracts/places';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Controller } from '@nestjs/common';
import { onePage } from '../../infra/database/paging.ts';
import { RequestLanguage } from '../../infra/http/language.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { PlacesService } from './places.service.ts';

@Controller()
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Route(geocode, { ownTransactions: true })
  async search(
    @Input() { q, suggest, lat, lng }: InputOf<typeof geocode>,
    @RequestLanguage() language: Language,
  ): Promise<OutputOf<typeof geocode>> {
    const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
    return onePage(await this.places.search(q, { suggest, near }, language));
  }
}
