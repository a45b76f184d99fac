export class DiskFault extends Error {}

// Makes one chosen statement of a device fail.
//   full:  that statement is refused, and the app carries on.
//   crash: nothing more is run until the restart, which undoes an open transaction as the journal would.
export function createFaultyDisk() {
  let plan = null;
  let isDown = false;

  const guarded =
    (call, writes) =>
    async (...args) => {
      if (plan && (writes || plan.kind === 'crash') && plan.after-- === 0) {
        const { kind } = plan;
        plan = null;
        isDown = kind === 'crash';
        throw new DiskFault(kind);
      }
      if (isDown) throw new DiskFault('crash');
      return call(...args);
    };

  return {
    wrap: (database) => ({
      ...database,
      all: guarded(database.all, false),
      run: guarded(database.run, true),
      exec: (sql) => guarded(database.exec, sql !== 'ROLLBACK')(sql),
    }),
    failAfter: (after, kind) => void (plan = { after, kind }),

    // Puts the planned fault off until `work` is done.
    async sparing(work) {
      const planned = plan;
      plan = null;
      return work().finally(() => (plan = planned));
    },

    // Says whether the device crashed, and so must restart.
    recover(databases) {
      const crashed = isDown;
      plan = null;
      isDown = false;
      if (crashed) for (const { sqlite } of databases) if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
      return crashed;
    },
  };
}
