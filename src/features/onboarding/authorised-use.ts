export const AUTHORISED_USE_NOTICE =
  'Scan only networks and hosts that you own or are authorised to test. Probing other people’s systems may be against the law or your provider’s terms.';
