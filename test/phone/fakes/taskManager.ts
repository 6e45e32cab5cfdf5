export const executors = new Map();

export const defineTask = (name: string, executor) => void executors.set(name, executor);
