import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { BookingsModule } from '../bookings/bookings.module.ts';
import { InvitationsModule } from '../invitations/invitations.module.ts';
import { PlacesModule } from '../places/places.module.ts';
import { StoreRequestsModule } from '../store-requests/store-requests.module.ts';
import { StoresModule } from '../stores/stores.module.ts';
import { NetworkController } from './network.controller.ts';
import { NetworkService } from './network.service.ts';
import { OverviewService } from './overview.service.ts';
import { PeopleController } from './people.controller.ts';
import { PeopleService } from './people.service.ts';
import { StoreImportService } from './store-import.service.ts';

/** The admin's side of the network, which reaches into stores, bookings and people. */
@Module({
  imports: [
    AuthModule,
    BookingsModule,
    InvitationsModule,
    PlacesModule,
    StoreRequestsModule,
    StoresModule,
  ],
  controllers: [NetworkController, PeopleController],
  providers: [NetworkService, OverviewService, PeopleService, StoreImportService],
})
export class NetworkModule {}
