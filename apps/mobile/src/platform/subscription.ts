/** Removes the listener that the call returning this function added. */
export type Unsubscribe = () => void;
