import { useAccount } from "../../services/account";
import { useStoredState } from "../../services/storage/useStoredState";
import { uploadKeptPhoto } from "../../services/uploadKeptPhoto";

interface Post {
  title: string;
  body: string;
  photoKeys: string[];
}

export interface PostDraft {
  /** Its photos are on the device, under local keys. */
  post: Post;
  isBlank: boolean;
  write(words: Partial<Omit<Post, "photoKeys">>): Promise<void>;
  changePhotos(update: (photoKeys: string[]) => string[]): Promise<void>;
  discard(): Promise<void>;
  /** Uploads the photos, hands over the post, and ends the draft once that has succeeded. */
  send<Sent>(deliver: (post: Post & { id: string }) => Promise<Sent>): Promise<Sent>;
}

/** `id` is that of a send that may have arrived, so that sending the same again doubles nothing. */
type Stored = { post: Post; id?: string } | undefined;

const BLANK: Post = { title: "", body: "", photoKeys: [] };

export function usePostDraft(name: string): PostDraft {
  const account = useAccount();
  const [stored, store] = useStoredState<Stored>(name, undefined);
  const post = stored?.post ?? BLANK;

  function change(by: (latest: Post) => Post): Promise<void> {
    return store((latest) => {
      const next = by(latest?.post ?? BLANK);
      return next.title || next.body || next.photoKeys.length > 0 ? { post: next } : undefined;
    });
  }

  return {
    post,
    isBlank: !stored,
    write: (words) => change((latest) => ({ ...latest, ...words })),
    changePhotos: (update) =>
      change((latest) => ({ ...latest, photoKeys: update(latest.photoKeys) })),
    discard: () => store(undefined),
    async send(deliver) {
      const id = stored?.id ?? account.collection.newId();
      await store({ post, id });
      const uploads = post.photoKeys.map((key) => uploadKeptPhoto(account, "board", key));
      const sent = await deliver({ ...post, id, photoKeys: await Promise.all(uploads) });
      // What was added while it was on its way stays.
      await change((latest) => ({
        title: "",
        body: latest.body.replace(post.body, ""),
        photoKeys: latest.photoKeys.filter((key) => !post.photoKeys.includes(key)),
      }));
      return sent;
    },
  };
}
