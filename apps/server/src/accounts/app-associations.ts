import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

/** The files by which iOS and Android let the phone app use this server's passkeys. */
export function serveAppAssociations(app: FastifyInstance, settings: Settings): void {
  const { iosAppId, androidPackage, androidCertFingerprints } = settings;
  const unlisted = { schema: { hide: true } };

  app.get('/.well-known/apple-app-site-association', unlisted, () => ({
    webcredentials: { apps: iosAppId ? [iosAppId] : [] },
  }));

  const androidApp = {
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: androidPackage,
      sha256_cert_fingerprints: androidCertFingerprints,
    },
  };
  app.get('/.well-known/assetlinks.json', unlisted, () => (androidPackage ? [androidApp] : []));
}
