export {ReminderKeeper} from './hooks/useReminder';
export {ReminderCard} from './ui/ReminderCard';
