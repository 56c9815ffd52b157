import type { LegalUrls } from '../../platform/appPlatform';

/** The `.example` domain is reserved, so these open no real site. */
export const fakeLegalUrls: LegalUrls = {
  terms: 'https://wellhead.example/terms',
  privacy: 'https://wellhead.example/privacy',
};
