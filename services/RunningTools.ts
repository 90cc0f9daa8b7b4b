import {
  STOPPED_BY,
  TOOLS,
  type StopCause,
  type ToolName,
} from '../model/playback/together';
import { noticeShown, noticeWithdrawn } from '../slices/notice';
import { Live } from './Live';
import type { SystemEvent } from './ports';
import type { Services } from './Services';

interface Tool {
  stop(): void;
  /** The player has not left, though the system may say so. */
  readonly askingPermission?: boolean;
  /** It has nothing to save yet, so no notice says that it was saved. */
  readonly empty?: boolean;
}

type Report = { cause: StopCause; tools: string };

/** Knows which tools are going on, stops those that must give way, and tells the player. */
export class RunningTools {
  readonly names = new Live<readonly ToolName[]>([]);
  /** Those that the screen in front has its own controls for. */
  readonly onScreen = new Live<readonly { name: ToolName }[]>([]);
  private readonly tools = new Map<ToolName, Tool>();
  /** What was stopped while the player was not looking. */
  private unseen: Report | null = null;
  private inBackground = false;

  constructor(private readonly services: Services) {
    services.ports.system.subscribe(event => this.heed(event));
  }

  started(name: ToolName, tool: Tool): void {
    this.tools.set(name, tool);
    this.publish();
    this.unseen = null;
    this.services.store.dispatch(noticeWithdrawn('toolsStopped'));
  }

  stopped(name: ToolName): void {
    if (this.tools.delete(name)) {
      this.publish();
    }
  }

  stop(name: ToolName): void {
    this.tools.get(name)?.stop();
  }

  stopFor(cause: StopCause): Report | null {
    const due = STOPPED_BY[cause].filter(name => {
      const tool = this.tools.get(name);
      return tool && !(cause === 'away' && tool.askingPermission);
    });
    const names = due.filter(name => !this.tools.get(name)?.empty);
    due.forEach(name => this.stop(name));
    if (names.length === 0) {
      return null;
    }
    const report = { cause, tools: names.join('-') };
    this.services.store.dispatch(noticeShown('toolsStopped', report));
    return report;
  }

  /** Says whether a tool is stopped for this call or absence. Hearing an event twice does no harm. */
  heed(event: SystemEvent): boolean {
    if (event === 'background' || event === 'foreground') {
      this.inBackground = event === 'background';
    }
    if (event === 'background' || event === 'interrupted') {
      const cause = event === 'background' ? 'away' : 'call';
      this.unseen = this.stopFor(cause) ?? this.unseen;
    } else if (this.unseen && !this.inBackground) {
      this.services.store.dispatch(noticeShown('toolsStopped', this.unseen));
      this.unseen = null;
    }
    return this.unseen !== null;
  }

  private publish(): void {
    this.names.set(TOOLS.filter(name => this.tools.has(name)));
  }
}
