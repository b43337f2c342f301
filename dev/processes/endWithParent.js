// Loaded into a program that is not ours, so that it cannot outlive the process that forked it.
process.on('disconnect', () => process.exit());
process.channel?.unref();
