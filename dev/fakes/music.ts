import { createStore, type StoreApi } from 'zustand';

import type { FakeContext } from './fakeContext';
import { addFaults } from './faults';
import { createFakeMusicPlayer, type FakeMusicPlayer } from './musicPlayer';
import { MUSIC_KINDS, type ItemPage } from '../../src/lib/music/catalog';
import { foldText } from '../../src/lib/text';
import type { MusicCatalog, MusicSource } from '../../src/services/music';
import {
  listSampleItems,
  listSampleSection,
  listSampleTracks,
  sliceList,
  type LazyList,
} from '../sample/music';

const PAGE_SIZE = 100;
const OUTPUT_NAMES = ['This device', 'Kitchen', 'Living room', 'Bedroom'];

export interface FakeMusicSource extends MusicSource {
  player: FakeMusicPlayer;
  isSubscribed: StoreApi<boolean>;
}

function createFakeCatalog({ householdSize, simulateNetworkCall }: FakeContext): MusicCatalog {
  async function readPage(list: LazyList, cursor: string | null): Promise<ItemPage> {
    await simulateNetworkCall('music');
    const endIndex = Number(cursor) + PAGE_SIZE;
    return {
      items: sliceList(list, Number(cursor), endIndex),
      nextCursor: endIndex < list.length ? String(endIndex) : null,
    };
  }

  return {
    listSection: (sectionId, cursor) => readPage(listSampleSection(sectionId, householdSize), cursor),
    listTracks: (collectionId, cursor) => readPage(listSampleTracks(collectionId, householdSize), cursor),
    searchItems: async (query) => {
      await simulateNetworkCall('music');
      return MUSIC_KINDS.flatMap((kind) => sliceList(listSampleItems(kind))).filter(({ title, subtitle }) =>
        foldText(`${title} ${subtitle}`).includes(foldText(query)),
      );
    },
  };
}

export function createFakeMusicSource(context: FakeContext): FakeMusicSource {
  const isSubscribed = createStore<boolean>(() => true);
  const player = createFakeMusicPlayer(context);
  isSubscribed.subscribe(player.clearQueue);

  return {
    isSubscribed,
    player,
    catalog: createFakeCatalog(context),
    checkSubscription: async () => {
      await context.simulateNetworkCall('music');
      return isSubscribed.getState();
    },
    observeSubscription: isSubscribed.subscribe,
    outputList: {
      listOutputs: addFaults(context, 'music', () =>
        OUTPUT_NAMES.map((name) => ({
          id: name,
          name,
          isSelected: player.getState().outputNames.includes(name),
        })),
      ),
      setOutputs: addFaults(context, 'music', player.setOutputNames),
    },
    OutputPicker: null,
  };
}
