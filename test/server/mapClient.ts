/** Opens a map on a connected phone, and acknowledges and applies its `location` batches. */
export async function openMap({ socket, emitWithAck }, conversationId: string, subscriptionId = 1) {
  const pins = new Map();
  socket.on('location', (batch, acknowledge) => {
    if (batch.subscriptionId !== subscriptionId) return;
    for (const [pinId, userId, displayName] of batch.details)
      pins.set(pinId, { ...pins.get(pinId), userId, displayName });
    for (const [pinId, lat] of batch.positions) pins.set(pinId, { ...pins.get(pinId), lat });
    for (const pinId of batch.removed) pins.delete(pinId);
    acknowledge();
  });
  const { error } = await emitWithAck('map.open', { conversationId, subscriptionId });
  if (error) throw new Error(`map.open failed with ${error.code}`);
  return {
    getPins: () => [...pins.values()],
    close: () => emitWithAck('map.close', { subscriptionId }),
  };
}
