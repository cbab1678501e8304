import journal from './meta/_journal.json';
import m0000 from './0000_create_tables.sql';
import m0001 from './0001_protect_audit_events.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001
    }
  }
  // 2dde6805cde96c22c49795a6c45c7e01
