import type { HostSpec } from './types';

/** A daemon that announces a device, with its configuration. */
export type Announcer = Pick<HostSpec, 'files' | 'mounts' | 'services'>;

interface DnsSdService {
  instanceName: string;
  type: string;
  port: number;
  txtRecords?: string[];
}

function renderAvahiService({ instanceName, type, port, txtRecords = [] }: DnsSdService): string {
  return `<?xml version="1.0" standalone="no"?>
    <service-group>
      <name>${instanceName}</name>
      <service>
        <type>${type}</type>
        <port>${port}</port>
        ${txtRecords.map((record) => `<txt-record>${record}</txt-record>`).join('')}
      </service>
    </service-group>`;
}

export function describeAvahi(
  services: DnsSdService[],
  { publishWorkstation = false } = {},
): Announcer {
  const configuration = [
    '[server]',
    'enable-dbus=no',
    '[publish]',
    `publish-workstation=${publishWorkstation ? 'yes' : 'no'}`,
  ];
  const serviceFiles = services.map(
    (service, index) => [`services/${index}.service`, renderAvahiService(service)] as const,
  );
  return {
    files: {
      'avahi.conf': configuration.join('\n'),
      // Avahi chowns its runtime directory to "avahi", and a user namespace maps only ID 0.
      passwd: 'root:x:0:0::/:/bin/sh\navahi:x:0:0::/:/bin/false\n',
      group: 'root:x:0:\navahi:x:0:\n',
      ...Object.fromEntries(serviceFiles),
    },
    mounts: { '/etc/avahi/services': 'services', '/etc/passwd': 'passwd', '/etc/group': 'group' },
    services: [
      {
        command: [
          'avahi-daemon',
          ...['--file=/run/avahi.conf', '--no-drop-root', '--no-chroot', '--no-rlimits'],
        ],
        readyPattern: new RegExp(`(successfully established[^]*){${services.length}}`),
      },
    ],
  };
}

export function describeNmbd(netbiosName: string): Announcer {
  const directorySettings = [
    'lock directory',
    'state directory',
    'cache directory',
    'pid directory',
    'private dir',
    'ncalrpc dir',
  ];
  const configuration = [
    '[global]',
    `netbios name = ${netbiosName}`,
    'workgroup = WORKGROUP',
    'local master = no',
    'log level = 3',
    'nmbd:socket dir = /run/samba/nmbd',
    ...directorySettings.map((setting) => `${setting} = /run/samba`),
  ];
  return {
    files: { 'samba/smb.conf': configuration.join('\n') },
    services: [
      {
        command: [
          'nmbd',
          ...['--foreground', '--debug-stdout', '--no-process-group'],
          ...['--configfile=/run/samba/smb.conf', '--log-basename=/run/samba'],
        ],
        readyPattern: /Added netbios name/,
      },
    ],
  };
}

export function describeMiniDlna(friendlyName: string, modelName: string, uuid: string): Announcer {
  const configuration = [
    `friendly_name=${friendlyName}`,
    `model_name=${modelName}`,
    `uuid=${uuid}`,
    'network_interface=eth0',
    'port=8200',
    'media_dir=/run/media',
    'db_dir=/run/minidlna',
    'log_dir=/run/minidlna',
    'inotify=no',
  ];
  return {
    files: { 'minidlna/minidlna.conf': `${configuration.join('\n')}\n`, 'media/.keep': '' },
    services: [
      {
        command: [
          'minidlnad',
          '-d',
          '-f',
          '/run/minidlna/minidlna.conf',
          '-P',
          '/run/minidlna/pid',
        ],
        readyPattern: /HTTP listening on port/,
      },
    ],
  };
}
