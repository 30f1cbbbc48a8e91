export {ApiError, failureOf, type ApiFailure} from './ApiError';
export {forgetAccount, KNOWN_ACCOUNTS, rememberAccount} from './knownAccounts';
export {
  emailSchema,
  isWholeCode,
  receiptRequestSchema,
  refreshRequestSchema,
  REFUSAL_STATUS,
  SIGN_IN_CODE,
  signInRequestSchema,
  type RefusalCode,
  type SignInReply,
  type User,
} from './protocol';
export {PURCHASE, submitPurchase} from './purchase';
export {
  requestCode,
  requestDeletion,
  requestExport,
  revokeLogin,
  submitCode,
} from './requests';
export {createServerCalls, type CallServer} from './serverCalls';
export {createUserCalls} from './userCalls';
