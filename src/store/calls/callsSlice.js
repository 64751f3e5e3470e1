import { createSlice } from '@reduxjs/toolkit';

const FINISHED_CALL_ID_COUNT = 20;

const INITIAL_STATE = {
  // `connecting`, `registered`, or the reason of an error.
  registrationStatus: 'connecting',
  currentCall: null,
  // A push or an INVITE can arrive after its call has ended.
  finishedCallIds: [],
  wrapUp: null,
  numberChoices: [],
  isMicrophonePromptOpen: false,
};

/**
 * `phase` goes from `incoming` through `answering`, or from `dialing` through `ringing`, to `connected`.
 * An incoming call that is known only from its push has no INVITE yet.
 */
const CALL_DEFAULTS = {
  contactId: null,
  contactName: '',
  companyName: '',
  openTicket: null,
  connectedAt: null,
  hasInvite: false,
  isMuted: false,
  isHeld: false,
  isHeldBySystem: false,
  isHoldPending: false,
  isTransferPending: false,
  isSpeakerOn: false,
  isMinimized: false,
  sentDigits: '',
};

export const callsSlice = createSlice({
  name: 'calls',
  initialState: INITIAL_STATE,
  reducers: {
    registrationChanged(state, { payload: status }) {
      state.registrationStatus = status;
    },
    callStarted(state, { payload: call }) {
      state.currentCall = { ...CALL_DEFAULTS, ...call };
    },
    callUpdated(state, { payload: changes }) {
      if (state.currentCall?.id === changes.id) {
        Object.assign(state.currentCall, changes);
      }
    },
    callFinished(state, { payload: callId }) {
      state.finishedCallIds = [...state.finishedCallIds, callId].slice(-FINISHED_CALL_ID_COUNT);
      if (state.currentCall?.id === callId) {
        state.currentCall = null;
      }
    },
    wrapUpOpened(state, { payload: { call, endReason = null } }) {
      state.wrapUp = { call, endReason };
    },
    wrapUpClosed(state) {
      state.wrapUp = null;
    },
    microphonePromptChanged(state, { payload: isOpen }) {
      state.isMicrophonePromptOpen = isOpen;
    },
    numberChoicesChanged(state, { payload: recipients }) {
      state.numberChoices = recipients;
    },
    callsStopped: () => INITIAL_STATE,
  },
  selectors: {
    selectCurrentCall: (state) => state.currentCall,
    selectIsInCall: (state) => state.currentCall !== null,
    selectIsCurrentCall: (state, callId) => state.currentCall?.id === callId,
    selectIsCallFinished: (state, callId) => state.finishedCallIds.includes(callId),
    selectNumberChoices: (state) => state.numberChoices,
    selectWrapUp: (state) => state.wrapUp,
    selectIsMicrophonePromptOpen: (state) => state.isMicrophonePromptOpen,
  },
});

export const {
  registrationChanged,
  callStarted,
  callUpdated,
  callFinished,
  wrapUpOpened,
  wrapUpClosed,
  microphonePromptChanged,
  numberChoicesChanged,
  callsStopped,
} = callsSlice.actions;
export const {
  selectCurrentCall,
  selectIsInCall,
  selectIsCurrentCall,
  selectIsCallFinished,
  selectNumberChoices,
  selectWrapUp,
  selectIsMicrophonePromptOpen,
} = callsSlice.selectors;
