import { FakeAuth } from './FakeAuth';
import { FakeDrive } from './FakeDrive';
import { FakeEventStream } from './FakeEventStream';
import { FakeRouter } from './FakeRouter';
import { FakeUploads } from './FakeUploads';

/** An in-memory API with one account, a tree and uploads. Tests set handlers for other routes. */
export class FakeApiServer extends FakeRouter {
  readonly events = new FakeEventStream();
  readonly auth = new FakeAuth(this);
  readonly drive = new FakeDrive(this, this.events, this.auth.user.rootFolderId);
  readonly uploads = new FakeUploads(this, this.drive, this.auth.user);

  constructor() {
    super();
    this.setHandler('get', '/events', ({ signal }) => this.events.createResponse(signal));
  }
}
