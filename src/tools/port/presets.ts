const WEB_PORTS = [80, 443, 8080, 8443, 8000, 8008, 8081, 8888, 3000, 5000];
const MAIL_PORTS = [25, 110, 143, 465, 587, 993, 995, 2525, 4190];
const REMOTE_PORTS = [22, 23, 2222, 3283, 3389, 5900, 5901, 5938, 5985, 5986];
const FILE_PORTS = [21, 111, 135, 139, 445, 548, 873, 990, 2049, 3260, 5001];
const PRINTER_PORTS = [515, 631, 9100];
const INFRASTRUCTURE_PORTS = [53, 88, 179, 389, 636, 830, 853, 1080, 1194, 1723, 3128, 7547, 8291];
const DATABASE_PORTS = [1433, 1521, 3306, 5432, 5984, 6379, 8086, 9042, 9200, 11211, 27017];
const MESSAGING_PORTS = [1883, 5060, 5061, 5222, 5672, 6667, 8883, 9092];
const MEDIA_PORTS = [554, 1400, 1935, 3689, 7000, 8009, 8060, 8096, 8200, 25565, 32400];
const DEVICE_PORTS = [81, 5357, 5555, 8123, 49152, 62078];
const MANAGEMENT_PORTS = [2375, 2376, 6443, 8006, 9000, 9090, 9443, 10000];

/** Services that are common on home and office networks. A selection, not a measured ranking. */
export const COMMON_PORTS = [
  ...WEB_PORTS,
  ...MAIL_PORTS,
  ...REMOTE_PORTS,
  ...FILE_PORTS,
  ...PRINTER_PORTS,
  ...INFRASTRUCTURE_PORTS,
  ...DATABASE_PORTS,
  ...MESSAGING_PORTS,
  ...MEDIA_PORTS,
  ...DEVICE_PORTS,
  ...MANAGEMENT_PORTS,
];

export interface PortPreset {
  value: string;
  label: string;
  ports: number[];
}

export const PORT_PRESETS: PortPreset[] = [
  { value: 'top100', label: 'Top 100', ports: COMMON_PORTS },
  { value: 'web', label: 'Web', ports: WEB_PORTS },
  { value: 'mail', label: 'Mail', ports: MAIL_PORTS },
  { value: 'remote', label: 'Remote', ports: REMOTE_PORTS },
];

/** Finds a preset by its value or its label. */
export function findPreset(text: string | undefined): PortPreset | undefined {
  const value = text?.toLowerCase().replace(/\s/g, '');
  return PORT_PRESETS.find((preset) => preset.value === value);
}
