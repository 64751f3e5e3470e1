import administration from './administration.json';
import auth from './auth.json';
import calls from './calls.json';
import channels from './channels.json';
import channelSetup from './channelSetup.json';
import common from './common.json';
import contactTools from './contactTools.json';
import conversation from './conversation.json';
import inbox from './inbox.json';
import records from './records.json';
import replyTools from './replyTools.json';
import settings from './settings.json';
import teamOverview from './teamOverview.json';
import teamwork from './teamwork.json';
import templates from './templates.json';

export default [
  administration,
  auth,
  calls,
  channels,
  channelSetup,
  common,
  contactTools,
  conversation,
  inbox,
  records,
  replyTools,
  settings,
  teamOverview,
  teamwork,
  templates,
];
