import { findBox, listBoxes, readPayload, requireBox, type Box } from './box';
import type { ByteSource } from './byteSource';
import { ContainerError } from './containerError';
import { getFourCc, hasFlag, isVersion1 } from './dataView';
import { parseEditList, type Edit } from './editList';
import { readSampleDefaults, type SampleDefaults } from './fragment';
import { readSampleCount } from './sampleSizes';
import { readVideoFormat, type VideoFormat } from './videoFormat';

/** The contents of `moov` that concern its main video track. */
export interface Movie {
  trackId: number;
  format: VideoFormat;
  /** Ticks a second of the sample times. */
  mediaTimescale: number;
  /** Empty when the track has no edit list. */
  edits: Edit[];
  /** The children of `stbl`. */
  sampleTableBoxes: Box[];
  /** The samples in `moov`. Fragments may add more. */
  sampleCount: number;
  /** By track ID. Null unless the movie is fragmented. */
  fragmentDefaults: Map<number, SampleDefaults> | null;
}

interface VideoTrack {
  trackBoxes: Box[];
  mediaBoxes: Box[];
  sampleTableBoxes: Box[];
  trackHeader: DataView;
  sampleCount: number;
}

const TRACK_ENABLED_FLAG = 0x1;

/** Returns the timescale of `mvhd` or `mdhd`, or the track ID of `tkhd`. */
function getFieldAfterDates(header: DataView): number {
  return header.getUint32(isVersion1(header) ? 20 : 12);
}

async function readTimescale(source: ByteSource, headerBox: Box): Promise<number> {
  const timescale = getFieldAfterDates(await readPayload(source, headerBox));
  if (timescale === 0) throw new ContainerError(`${headerBox.type} has timescale=0`);
  return timescale;
}

async function readVideoTrack(source: ByteSource, trackBox: Box): Promise<VideoTrack | null> {
  const trackBoxes = await listBoxes(source, trackBox);
  const mediaBoxes = await listBoxes(source, requireBox(trackBoxes, 'mdia'));
  const handler = await readPayload(source, requireBox(mediaBoxes, 'hdlr'));
  if (getFourCc(handler, 8) !== 'vide') return null;

  const informationBoxes = await listBoxes(source, requireBox(mediaBoxes, 'minf'));
  const sampleTableBoxes = await listBoxes(source, requireBox(informationBoxes, 'stbl'));
  return {
    trackBoxes,
    mediaBoxes,
    sampleTableBoxes,
    trackHeader: await readPayload(source, requireBox(trackBoxes, 'tkhd')),
    sampleCount: await readSampleCount(source, sampleTableBoxes),
  };
}

/** Prefers the first enabled track that is not a single picture, such as cover art. */
function selectMainTrack(tracks: VideoTrack[], isFragmented: boolean): VideoTrack {
  const motionTracks = tracks.filter(track => isFragmented || track.sampleCount > 1);
  const mainTrack =
    motionTracks.find(track => hasFlag(track.trackHeader, TRACK_ENABLED_FLAG)) ??
    motionTracks[0] ??
    tracks.find(track => track.sampleCount > 0);
  if (!mainTrack) throw new ContainerError('moov has no video track with samples', 'noVideoTrack');
  return mainTrack;
}

async function readEdits(source: ByteSource, movieBoxes: Box[], trackBoxes: Box[]) {
  const editBox = findBox(trackBoxes, 'edts');
  const editListBox = editBox && findBox(await listBoxes(source, editBox), 'elst');
  if (!editListBox) return [];
  const movieTimescale = await readTimescale(source, requireBox(movieBoxes, 'mvhd'));
  return parseEditList(await readPayload(source, editListBox), movieTimescale);
}

export async function readMovie(source: ByteSource, movieBox: Box): Promise<Movie> {
  if (movieBox.extent === 'truncated') throw new ContainerError('moov is truncated');
  const movieBoxes = await listBoxes(source, movieBox);
  requireBox(movieBoxes, 'trak');

  const videoTracks: VideoTrack[] = [];
  for (const trackBox of movieBoxes.filter(box => box.type === 'trak')) {
    const videoTrack = await readVideoTrack(source, trackBox);
    if (videoTrack) videoTracks.push(videoTrack);
  }
  const extendsBox = findBox(movieBoxes, 'mvex');
  const track = selectMainTrack(videoTracks, extendsBox !== undefined);

  return {
    trackId: getFieldAfterDates(track.trackHeader),
    format: await readVideoFormat(source, track.trackHeader, track.sampleTableBoxes),
    mediaTimescale: await readTimescale(source, requireBox(track.mediaBoxes, 'mdhd')),
    edits: await readEdits(source, movieBoxes, track.trackBoxes),
    sampleTableBoxes: track.sampleTableBoxes,
    sampleCount: track.sampleCount,
    fragmentDefaults: extendsBox ? await readSampleDefaults(source, extendsBox) : null,
  };
}
