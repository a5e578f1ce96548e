import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { PlatformLinksService } from './platform-links.service.ts';
import { PlatformLoginController } from './platform-login.controller.ts';
import { ProvidersService } from './providers.service.ts';
import { SampleProviderController } from './sample-provider.controller.ts';
import { SampleProvider } from './sample-provider.ts';

@Module({
  imports: [AuthModule],
  controllers: [PlatformLoginController, SampleProviderController],
  providers: [PlatformLinksService, ProvidersService, SampleProvider],
})
export class PlatformLoginModule {}
