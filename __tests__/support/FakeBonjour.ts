import {createNanoEvents} from 'nanoevents';

export class FakeBonjour {
  events = createNanoEvents();
  records = new Set();

  announce(record, address = '192.168.1.7') {
    this.records.add(record);
    this.events.emit('found', record, address);
  }

  connect() {
    let published = null;
    return {
      isAllowed: jest.fn(async () => true),
      publish: record => {
        if (this.records.delete(published)) {
          this.events.emit('lost', published.name);
        }
        published = record;
        if (record) {
          this.announce(record);
        }
      },
      browse: ({onFound, onLost}) => {
        this.records.forEach(record => onFound(record, '192.168.1.7'));
        const subscriptions = [
          this.events.on('found', onFound),
          this.events.on('lost', onLost),
        ];
        return () => subscriptions.forEach(unsubscribe => unsubscribe());
      },
    };
  }
}
