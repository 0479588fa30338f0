import contentDisposition from 'content-disposition';

export const sendDownload = (reply, { name, mediaType, bytes }) =>
  reply.type(mediaType).header('content-disposition', contentDisposition(name)).send(bytes);
