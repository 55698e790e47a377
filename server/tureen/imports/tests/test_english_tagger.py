import multiprocessing
import sys
from concurrent.futures import ThreadPoolExecutor

from tureen.imports.parsing.english_tagger import tag_english_line


def test_tagger_is_not_loaded_into_the_calling_process():
    assert tag_english_line("3 large leeks").name == "leeks"
    assert "ingredient_parser" not in sys.modules


def test_threads_share_one_child_process():
    with ThreadPoolExecutor(max_workers=3) as executor:
        list(executor.map(tag_english_line, ["2 eggs", "3 leeks", "4 onions"]))
        assert len(multiprocessing.active_children()) == 1
