import administration from './administration.json';
import auth from './auth.json';
import calls from './calls.json';
import common from './common.json';
import conversation from './conversation.json';
import inbox from './inbox.json';
import records from './records.json';
import settings from './settings.json';

export default [administration, auth, calls, common, conversation, inbox, records, settings];
