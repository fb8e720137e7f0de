import type { WidgetConfiguration, Widgets } from '../../src/ports/widgets';

export class FakeWidgets implements Widgets {
  private readonly listeners = new Set<(link: string) => void>();

  configuration: WidgetConfiguration | null = null;

  constructor(readonly controlKind: Widgets['controlKind'] = 'lockScreen') {}

  async publishConfiguration(configuration: WidgetConfiguration) {
    this.configuration = configuration;
  }

  subscribe(listener: (link: string) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  openLink(link: string) {
    this.listeners.forEach((listener) => listener(link));
  }
}
